"""Rewrites free text as lowercase ASCII tokens, with every number in digits."""

import re
import unicodedata
from decimal import Decimal

from salpa.assistant.vocabulary.numbers import ENGLISH_UNITS, VALUE_BY_NUMBER_WORD

SYMBOL_TRANSLATION = str.maketrans(
    {"€": " euro ", "&": " and ", "±": " +- ", "–": "-", "—": "-", "→": "-", "~": " circa "}
    | dict.fromkeys("🏖🏝🌊⛱", " mare ")
    | dict.fromkeys("⭐★🌟", "*")
    | dict.fromkeys("ºª", "°")
    | dict.fromkeys(";!?\n", " , ")
)
# Only its case tells "AI" from the Italian preposition, so it is expanded before case folding.
ALL_INCLUSIVE_ABBREVIATION = re.compile(r"\bAI\b(?! [A-Z]{2}| \d+ [A-Z]{2})|\b[Aa]\.[Ii]\b")
ORDINAL_WORDS = ("first", "second", "third", "fourth")
PERIOD_ORDINAL = re.compile(
    r"\b([1-4])(?:st|nd|rd|th|a|°|\^) ?(?=week|wk|half|settimana|meta|decade|quindicina)"
)
# A time of day, a phone number or a booking number would be read as a date or an amount.
UNRELATED_NUMBER = re.compile(
    r"\b(?:(?:d?al)?le|ore|at) \d\d?[.:]\d\d\b"
    r"|(?:\+\d\d ?)?\b[03]\d\d?[ /-]?\d{6,8}\b"
    r"|\b(?:numero|pratica|codice|tel|cell|number|reference)[ .:#n°]*\+?\d[\d ]{2,}\d"
)
# Every numeric date gets slashes, so that its dots and hyphens are not read as anything else.
DATE_REWRITES = {
    r"(?<=\d)(?:st|nd|rd|th)\b": "",
    r"\b(20\d\d)-(\d\d)-(\d\d)\b": r"\3/\2/\1",
    r"\b(\d\d?)([.-])(\d\d?)\2(20\d\d|[23]\d)\b": r"\1/\3/\4",
    r"(?<![\d/.])(\d\d?)[.-](0[1-9])\b(?![/.]\d)": r"\1/\2",
    r"\b(\d\d?)\.(1[0-2])\b": r"\1/\2",
    r"\b([123]\d)\.([1-9])\b": r"\1/\2",
}
# Amounts lose their thousands separator and their cents.
AMOUNT_REWRITES = {
    r"(?<!\d)(\d{1,3})[.,'’](\d{3})(?!\d)": r"\1\2",
    r"(?<=\d) (?=000(?!\d))": "",
    r"(?<=\d{3})[.,]\d\d(?![\d/])": "",
    r"(?<=\d{3})e\b|(?<![a-z])(?:eur|euros|euri|eu)\b": " euro ",
}
QUANTITY_REWRITES = {
    r"\b(?:un paio di|a couple of|couple of)\b": "2",
    r"\b(?:una )?(?:decina|10ina) di\b": "10",
    r"\buna (?:quindicina|15ina) di\b": "15",
    r"\b(?:(?:una )?dozzina di|a dozen)\b": "12",
    r"\b(?:una )?(?:ventina|20ina) di\b": "20",
    r"\b(?:un migliaio(?: di)?|a grand)\b": "1000",
    r"\bmille(?: e )?(due|tre|cinque|otto)\b": r"mille\1cento",
    r"(hundred|thousand|mila|mille) (?:and|e) (?=[a-z]{3,7}(?:ty\b| hundred|cento))": r"\1 ",
    rf"\b({ENGLISH_UNITS}) grand\b": r"\1 thousand",
    r"\b(twenty|thirty)-": r"\1 ",
    r"\b(\d) ?[-/] ?(\d) ?(k|mila)\b": r"\1\3 - \2\3",
    r"(?<=dic)enn[ei]\b": "i anni",
    # "2 sett" is two weeks, whereas "il 2 sett" and "27 ago - 2 sett" are in September.
    r"(?<!l )(?<!ago - )(?<![\w/-])([123]|una|due) ?sett\b": r"\1 settimane",
}
# A full stop ends a sentence unless it follows a word short enough to be an abbreviation.
SENTENCE_END = re.compile(r"(?:(?<=[a-z]{5})|(?<=\d))\.(?= )")
STAR_RUN = re.compile(r"\*{3,5}")
THOUSANDS = re.compile(r"(?<!\d)(\d{1,3}(?:[.,]\d{1,2})?) ?(?:k|mila|grand|thousand)\b")
NUMBER_WORD = re.compile("|".join(sorted(VALUE_BY_NUMBER_WORD, key=len, reverse=True)))
NUMBER_WORD_RUN = re.compile(
    rf"\b(?:{NUMBER_WORD.pattern})(?: ?(?:{NUMBER_WORD.pattern})){{0,6}}\b"
)
TOKEN = re.compile(r"(?<![\d,])(?:\d\.\d|[7-9],5)(?![\d,]|\)| ann)|\d+|[a-z]+|[-+*/,<>]")


def convert_number_words(match: re.Match[str]) -> str:
    """Return the digits of a run of number words, which may spell several numbers ("due tre")."""
    numbers = [0]
    for word in NUMBER_WORD.findall(match[0]):
        value = VALUE_BY_NUMBER_WORD[word]
        if value >= 100:
            multiplier = numbers[-1] % value
            numbers[-1] += (multiplier or 1) * value - multiplier
        elif numbers[-1] % (10 if value < 10 else 100) == 0 and numbers[-1] != 10:
            numbers[-1] += value
        else:
            numbers.append(value)
    return " ".join(map(str, numbers))


def normalize_description(text: str) -> str:
    """Return `text` as space-separated words, numbers and the symbols `-+*/,<>`."""
    text = ALL_INCLUSIVE_ABBREVIATION.sub(" all inclusive ", text)
    decomposed = unicodedata.normalize("NFKD", text.translate(SYMBOL_TRANSLATION)).casefold()
    text = "".join(character for character in decomposed if unicodedata.category(character) != "Mn")
    text = UNRELATED_NUMBER.sub(",", " ".join(text.split()))
    text = PERIOD_ORDINAL.sub(lambda match: f"{ORDINAL_WORDS[int(match[1]) - 1]} ", text)
    for pattern, replacement in (DATE_REWRITES | AMOUNT_REWRITES | QUANTITY_REWRITES).items():
        text = re.sub(pattern, replacement, text)
    text = SENTENCE_END.sub(" , ", text)
    text = STAR_RUN.sub(lambda match: f" {len(match[0])} * ", text)
    text = THOUSANDS.sub(lambda match: str(int(Decimal(match[1].replace(",", ".")) * 1000)), text)
    text = NUMBER_WORD_RUN.sub(convert_number_words, text)
    return " ".join(TOKEN.findall(text))
