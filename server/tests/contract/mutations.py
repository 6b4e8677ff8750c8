"""Builds a valid request from an operation's schemas, and variants with one malformed value."""

import json
import re
from urllib.parse import quote, urlencode

from tests.contract.operations import OPENAPI
from tests.fixtures.application import NOW, TODAY

LONE_SURROGATE = "\ud800"
MALFORMED_TEXTS = ["", "a\0b", LONE_SURROGATE, "%_\\'\"", "²", "a" * 25_000]
MALFORMED_NUMBERS = [-1, 0, 2**15, 10**8, 2**31, 10**400, float("nan"), float("inf")]
MALFORMED_DATES = [
    "2027-02-30",
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-12:00",
]
EXAMPLES_BY_TYPE = {
    "boolean": False,
    "integer": 1,
    "number": 1,
    "string": "example",
    "date": TODAY.isoformat(),
    "date-time": NOW.isoformat(),
    "uuid": "5f0e1c9a-3b7d-4e2f-8a61-0c9d4b7e2a13",
}


def build_example(schema, name, examples_by_name):
    if name in examples_by_name:
        return examples_by_name[name]
    if "$ref" in schema:
        target = OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
        return build_example(target, target["title"], examples_by_name)
    if "anyOf" in schema:
        return build_example(schema["anyOf"][0], None, examples_by_name)
    if "items" in schema:
        return [build_example(schema["items"], None, examples_by_name)]
    if "properties" in schema:
        return {
            field: build_example(field_schema, field, examples_by_name)
            for field, field_schema in schema["properties"].items()
        }
    if "enum" in schema:
        return schema["enum"][0]
    return EXAMPLES_BY_TYPE[schema.get("format", schema["type"])]


def generate_mutations(value):
    """Yield copies of `value` in which one node, at any depth, is malformed."""
    yield None
    if isinstance(value, dict):
        yield value | {LONE_SURROGATE: 1}
        for name, child in value.items():
            yield from (value | {name: mutation} for mutation in generate_mutations(child))
    elif isinstance(value, list):
        yield from ([], value * 2)
        first_item = value[0] if value else "example"
        yield from ([mutation, *value[1:]] for mutation in generate_mutations(first_item))
    elif isinstance(value, int | float):
        yield from MALFORMED_NUMBERS
    elif re.match(r"\d{4}-\d\d-\d\d", str(value)):
        yield from MALFORMED_DATES
    else:
        yield from MALFORMED_TEXTS


def build_inputs(operation, examples_by_name):
    """Return the required and the optional inputs by name. The body's name is "body"."""
    required, optional = {}, {}
    for parameter in operation.parameters:
        name = parameter["name"]
        inputs = required if parameter["required"] else optional
        inputs[name] = build_example(parameter["schema"], name, examples_by_name)
    if body_schema := operation.json_schema or operation.form_schema:
        required["body"] = build_example(body_schema, None, examples_by_name)
    return required, optional


def encode_value(value):
    return value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")


async def send_request(client, operation, inputs):
    parameters = {"path": {}, "query": {}, "header": {}}
    for parameter in operation.parameters:
        if parameter["name"] in inputs:
            parameters[parameter["in"]][parameter["name"]] = inputs[parameter["name"]]
    segments = {name: quote(encode_value(value)) for name, value in parameters["path"].items()}
    query = urlencode(parameters["query"], doseq=True, errors="surrogatepass")
    headers = {name: encode_value(value) for name, value in parameters["header"].items()}
    options = {}
    if operation.json_schema:
        headers["Content-Type"] = "application/json"
        options["content"] = json.dumps(inputs["body"])
    elif operation.form_schema:
        options["files"] = {
            quote(encode_value(name)): ("upload" if name == "file" else None, encode_value(value))
            for name, value in (inputs["body"] or {}).items()
        }
    url = f"{operation.path.format_map(segments)}?{query}"
    return await client.request(operation.method, url, headers=headers, **options)
