"""The text of the support reply email."""

from salpa.core.language import Language
from salpa.notifications.content import EmailContent, Paragraph


def build_reply_content(text: str, language: Language) -> EmailContent:
    quote = Paragraph(text, variant="quote")
    if language is Language.IT:
        return EmailContent(
            subject="L’assistenza Salpa ti ha scritto",
            heading="Hai un nuovo messaggio",
            blocks=[quote, Paragraph("Per rispondere, apri Assistenza nell’app.")],
        )
    return EmailContent(
        subject="Salpa support has written to you",
        heading="You have a new message",
        blocks=[quote, Paragraph("To reply, open Support in the app.")],
    )
