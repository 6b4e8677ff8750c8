from salpa.core.language import Language
from salpa.notifications.content import EmailContent, FieldList, Highlight, Paragraph, Row, Table
from salpa.notifications.rendering import render_email

MARKUP = "<script>{{ 7 * 7 }}</script>"


def render_blocks(*blocks, subject="Subject", heading="Heading", header=None, language=Language.EN):
    content = EmailContent(subject, heading, blocks, header)
    return render_email("giulia@example.com", language, content)


def test_text_part_lists_every_block_unescaped():
    email = render_blocks(
        Paragraph("Hello D'Angelo & family."),
        Highlight("€400.00", "Deposit", "By 3 March"),
        Table([Row("Adults", "€1,600.00", "2 × €800.00"), Row("Total", "€1,680.00")], "Price"),
        FieldList([Row("Travellers", "Giulia\nMarco")]),
        header=Paragraph("12 – 19 June", "Coral Bay"),
    )

    assert email.text.split("\n\n") == [
        "Heading",
        "Coral Bay\n12 – 19 June",
        "Hello D'Angelo & family.",
        "Deposit\n€400.00\nBy 3 March",
        "Price\nAdults: €1,600.00 (2 × €800.00)\nTotal: €1,680.00",
        "Travellers: Giulia, Marco",
        "Need a hand? Write to us from Support in the Salpa app.",
    ]


def test_html_part_escapes_every_string():
    rows = [Row(MARKUP, MARKUP, MARKUP)]
    email = render_blocks(
        Paragraph(MARKUP, MARKUP),
        Highlight(MARKUP, MARKUP, MARKUP),
        Table(rows, MARKUP),
        FieldList(rows, MARKUP),
        subject=MARKUP,
        heading=MARKUP,
        header=Paragraph(MARKUP, MARKUP),
    )

    assert "<script>" not in email.html
    assert email.html.count("&lt;script&gt;{{ 7 * 7 }}") == 17


def test_html_part_keeps_line_breaks():
    assert "a &lt; b<br>c" in render_blocks(Paragraph("a < b\r\nc")).html


def test_subject_is_a_single_line():
    assert render_blocks(subject="Ciao\r\nBcc: x@example.com").subject == "Ciao Bcc: x@example.com"


def test_layout_follows_the_language():
    html = render_blocks(language=Language.IT).html

    assert '<html lang="it">' in html
    assert "Serve una mano?" in html
