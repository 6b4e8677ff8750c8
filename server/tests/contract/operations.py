"""The operations of the OpenAPI document, for tests that apply to every route."""

import re
from dataclasses import dataclass

import pytest

from salpa.app import create_api

OPENAPI = create_api().openapi()


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def sample_path(self):
        return re.sub(r"\{\w+\}", "1", self.path)

    @property
    def parameters(self):
        return self.definition.get("parameters", [])

    @property
    def json_schema(self):
        return self.get_body_schema("application/json")

    @property
    def form_schema(self):
        return self.get_body_schema("multipart/form-data")

    def get_body_schema(self, media_type):
        content = self.definition.get("requestBody", {}).get("content", {})
        return content.get(media_type, {}).get("schema")


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
]


def parametrize_operations(predicate):
    return pytest.mark.parametrize("operation", list(filter(predicate, OPERATIONS)), ids=str)
