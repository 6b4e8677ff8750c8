"""Each line of phrases/*.txt is `text => name=value ...` and lists every criterion of the text."""

from pathlib import Path
from typing import NamedTuple

PHRASE_DIRECTORY = Path(__file__).parent / "phrases"


class Phrase(NamedTuple):
    topic: str
    text: str
    expected: dict[str, str]

    def __str__(self):
        return f"{self.topic}: {self.text}"


def load_phrases(topic_pattern):
    phrases = []
    for path in sorted(PHRASE_DIRECTORY.glob(f"{topic_pattern}.txt")):
        for line in path.read_text(encoding="utf-8").splitlines():
            text, summary = line.split(" => ")
            expected = dict(field.split("=") for field in summary.split())
            phrases.append(Phrase(path.stem, text, expected))
    return phrases
