"""Booking codes, and the ISO 11649 transfer references that contain them."""

import re
import secrets

from stdnum import iso11649
from stdnum.iso7064 import mod_97_10

CODE_PREFIX = "SLP-"
CODE_LENGTH = 6
# Omits 0, O, 1, I and L, and the letters that resemble 8, 5, 2 and V.
ALPHABET = "23456789ACDEFGHJKMNPQRTVWXY"
CODE_OR_REFERENCE_PATTERN = re.compile(rf"(SLP|RF\d\d)([{ALPHABET}]{{{CODE_LENGTH}}})")


def get_transfer_reference(booking_code: str) -> str:
    identifier = booking_code.removeprefix(CODE_PREFIX)
    return f"RF{mod_97_10.calc_check_digits(f'{identifier}RF')}{identifier}"


def generate_booking_code() -> str:
    """Return a random code whose reference, check digits included, uses ALPHABET only."""
    while True:
        code = CODE_PREFIX + "".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH))
        if set(get_transfer_reference(code)) <= set(ALPHABET):
            return code


def normalize_booking_code(text: str) -> str:
    """Return the one code that `text` contains as a code or reference, in any case or spacing."""
    characters = "".join(filter(str.isalnum, text)).upper()
    identifiers = {
        identifier
        for prefix, identifier in CODE_OR_REFERENCE_PATTERN.findall(characters)
        # A reference with wrong check digits is mistyped, and must match no booking.
        if f"{prefix}-" == CODE_PREFIX or iso11649.is_valid(prefix + identifier)
    }
    return CODE_PREFIX + (identifiers.pop() if len(identifiers) == 1 else characters)
