from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation

from fanari.content.record_type import RecordType
from fanari.ingest.formats.sheet.columns import Column, SheetColumnKind
from fanari.ingest.formats.sheet.layouts import SHEET_LAYOUTS
from fanari.ingest.formats.sheet.limits import MAX_DATA_ROWS

COLUMN_WIDTH = 22
# In a text cell a spreadsheet keeps what is typed. In a date cell, a computer with US settings
# would store 5/7 as the 7th of May, and the flight number 3E204 would become a number.
TEXT_FORMAT = "@"


def build_input_help(column: Column) -> DataValidation:
    """Show the example while a cell is selected, and offer the choices as a drop-down list."""
    choices = ["yes", "no"] if column.kind is SheetColumnKind.BOOLEAN else column.choices
    return DataValidation(
        type="list" if choices else None,
        formula1=f'"{",".join(choices)}"' if choices else None,
        promptTitle=column.header,
        prompt=column.example,
        showInputMessage=True,
    )


def build_template(record_type: RecordType) -> bytes:
    """Return an XLSX file with the header row. Required columns end in an asterisk."""
    workbook = Workbook()
    worksheet = workbook.worksheets[0]
    worksheet.title = record_type.value
    worksheet.freeze_panes = "A2"
    for column_number, column in enumerate(SHEET_LAYOUTS[record_type].columns, start=1):
        letter = get_column_letter(column_number)
        header = f"{column.header} *" if column.is_required else column.header
        worksheet.cell(1, column_number, header).font = Font(bold=True)
        worksheet.column_dimensions[letter].width = COLUMN_WIDTH
        worksheet.column_dimensions[letter].number_format = TEXT_FORMAT
        input_help = build_input_help(column)
        input_help.add(f"{letter}2:{letter}{MAX_DATA_ROWS + 1}")
        worksheet.add_data_validation(input_help)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
