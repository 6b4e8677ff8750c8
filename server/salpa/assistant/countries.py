"""The names of every country, from Babel's CLDR data."""

from babel import Locale

from salpa.core.language import Language

# CLDR territories that are groups of countries, parts of Spain or placeholders.
NON_COUNTRY_CODES = {"EA", "EU", "EZ", "IC", "QO", "UN", "XA", "XB", "ZZ"}


def list_country_codes() -> list[str]:
    codes = map(str, Locale(Language.EN.value).territories)
    return [code for code in codes if code.isalpha() and code not in NON_COUNTRY_CODES]


def get_country_name(country_code: str, language: Language) -> str:
    name: str = Locale(language.value).territories[country_code]
    return name
