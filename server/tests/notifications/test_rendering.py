from datetime import UTC, datetime

import pytest

from salpa.core.language import Language
from salpa.notifications.content import EmailContent, Highlight, Paragraph, Row, Table
from salpa.notifications.formatting import format_instant, format_money
from salpa.notifications.rendering import render_email

MARKUP = "<script>{{ 7 * 7 }}</script>"


def render_blocks(*blocks, subject="Subject", heading="Heading", language=Language.EN):
    return render_email("giulia@example.com", language, EmailContent(subject, heading, blocks))


def test_text_part_lists_every_block_unescaped():
    email = render_blocks(
        Paragraph("Hello D'Angelo & family."),
        Highlight("123456"),
        Table([Row("Adults", "€1,600.00"), Row("Total", "€1,680.00", is_total=True)], "Price"),
    )

    assert email.text == (
        "Heading\n\nHello D'Angelo & family.\n\n123456\n\n"
        "Price\nAdults: €1,600.00\nTotal: €1,680.00\n\n"
        "Need a hand? Write to us from Support in the Salpa app."
    )


def test_html_part_escapes_every_string():
    email = render_blocks(
        Paragraph(MARKUP, MARKUP),
        Highlight(MARKUP),
        Table([Row(MARKUP, MARKUP)]),
        subject=MARKUP,
        heading=MARKUP,
    )

    assert "<script>" not in email.html
    assert email.html.count("&lt;script&gt;{{ 7 * 7 }}") == 7


def test_html_part_keeps_line_breaks():
    assert "a &lt; b<br>c" in render_blocks(Paragraph("a < b\r\nc")).html


def test_subject_is_a_single_line():
    assert render_blocks(subject="Ciao\r\nBcc: x@example.com").subject == "Ciao Bcc: x@example.com"


def test_layout_follows_the_language():
    html = render_blocks(language=Language.IT).html

    assert '<html lang="it">' in html
    assert "Serve una mano?" in html


@pytest.mark.parametrize(
    ("language", "expected"), [(Language.IT, "1.680,05\u00a0€"), (Language.EN, "€1,680.05")]
)
def test_money_follows_the_language(language, expected):
    assert format_money(168_005, language) == expected


def test_instant_is_shown_in_italian_time():
    instant = datetime(2027, 7, 31, 22, 30, tzinfo=UTC)

    assert format_instant(instant, Language.IT) == "1 agosto 2027, 00:30 (ora italiana)"
