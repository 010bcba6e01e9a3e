import json
from pathlib import Path

from towline_server.openapi import build_openapi_document


def test_committed_document_is_current():
    committed_document = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())

    assert committed_document == build_openapi_document()


def test_every_documented_error_has_the_error_schema():
    references = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operations in build_openapi_document()["paths"].values()
        for operation in operations.values()
        for status, response in operation["responses"].items()
        if int(status) >= 400
    }

    assert references == {"#/components/schemas/ErrorResponse"}
