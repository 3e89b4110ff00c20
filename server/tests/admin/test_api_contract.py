"""Sends generated requests, valid and invalid, to every public and staff operation."""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.admin.samples import SAMPLES
from tests.admin.support import OPENAPI_PATH, PUBLIC_URL
from tests.builders import insert_records

# These fetch a URL, or store one that a poll would fetch.
FETCHING_OPERATIONS = ["previewSourceRecords", "createSource", "updateSource", "pollSource"]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH).exclude(operation_id=FETCHING_OPERATIONS)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def build_stored_id_parameters(operation):
    """A generated id is never stored, so without these a route would only ever answer 404."""
    for record_type, (record, _field_name) in SAMPLES.items():
        if f"/{record_type}/{{" in operation.path:
            return {parameter.name: record.get_row_id() for parameter in operation.path_parameters}
    return None


def build_case_strategy(operation):
    if any(body.media_type == "multipart/form-data" for body in operation.body):
        # The test client cannot encode a generated form, so only the file's bytes vary.
        return strategies.binary().flatmap(
            lambda content: operation.as_strategy(
                body={"file": content}, media_type="multipart/form-data"
            )
        )
    case_strategies = [operation.as_strategy(generation_mode=mode) for mode in GenerationMode]
    if path_parameters := build_stored_id_parameters(operation):
        case_strategies.append(
            operation.as_strategy(path_parameters=path_parameters, query={"version": 1})
        )
    return strategies.one_of(case_strategies)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_responses_follow_the_openapi_file(administrator, operation):
    insert_records(*(record for record, _field_name in SAMPLES.values()))

    @settings(max_examples=10, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
    @given(build_case_strategy(operation))
    def check_response(case):
        arguments = case.as_transport_kwargs(base_url=PUBLIC_URL)
        # A generated cookie would replace the administrator's session.
        del arguments["cookies"]
        response = administrator.request(**arguments)
        # Schemathesis inspects the request's body, which is a stream for a multipart request.
        response.request.read()
        case.validate_response(response, checks=CHECKS)

    check_response()
