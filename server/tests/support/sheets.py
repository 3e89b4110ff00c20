from io import BytesIO

from openpyxl import Workbook


def build_csv(*lines):
    return "\n".join(lines).encode()


def build_workbook(**rows_by_worksheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for title, rows in rows_by_worksheet.items():
        worksheet = workbook.create_sheet(title)
        for row in rows:
            worksheet.append(row)
    return workbook


def encode_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_xlsx(**rows_by_worksheet):
    return encode_workbook(build_workbook(**rows_by_worksheet))
