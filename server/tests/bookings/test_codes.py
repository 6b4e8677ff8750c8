import pytest
from stdnum import iso11649

from salpa.bookings.codes import (
    generate_booking_code,
    get_transfer_reference,
    normalize_booking_code,
)

CODE = "SLP-7K4M2Q"
REFERENCE = get_transfer_reference(CODE)


def generate_references():
    return [get_transfer_reference(generate_booking_code()) for _ in range(500)]


def test_references_follow_iso_11649():
    assert all(map(iso11649.is_valid, generate_references()))


def test_references_have_no_look_alike_characters():
    assert set("".join(generate_references())).isdisjoint("0O1ILBSZ")


@pytest.mark.parametrize(
    "text", [CODE, "slp 7k4 m2q", "7k4m2q", REFERENCE, iso11649.format(REFERENCE).lower()]
)
def test_code_is_read_from_any_spelling(text):
    assert normalize_booking_code(text) == CODE


@pytest.mark.parametrize("text", [f"Acconto {REFERENCE} ROSSI GIULIA", f"{CODE}, rif. {REFERENCE}"])
def test_code_is_found_in_a_bank_statement_line(text):
    assert normalize_booking_code(text) == CODE


def test_text_with_two_codes_matches_neither():
    assert normalize_booking_code(f"{CODE} e SLP-9X3A4C") not in (CODE, "SLP-9X3A4C")


def test_reference_with_wrong_check_digits_matches_no_code():
    assert normalize_booking_code("RF007K4M2Q") != CODE
