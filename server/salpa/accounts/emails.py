"""The text of the sign-in email."""

from datetime import timedelta

from salpa.core.language import Language
from salpa.notifications.content import EmailContent, Highlight, Paragraph


def build_sign_in_content(code: str, lifetime: timedelta, language: Language) -> EmailContent:
    minute_count = lifetime // timedelta(minutes=1)
    if language is Language.IT:
        return EmailContent(
            subject=f"{code} è il tuo codice Salpa",
            heading="Il tuo codice di accesso",
            blocks=[
                Paragraph(
                    f"Inseriscilo nell’app entro {minute_count} minuti. Vale una sola volta."
                ),
                Highlight(code),
                Paragraph(
                    "Non comunicarlo a nessuno. Se non l’hai chiesto tu, ignora questa email."
                ),
            ],
        )
    return EmailContent(
        subject=f"{code} is your Salpa code",
        heading="Your sign-in code",
        blocks=[
            Paragraph(f"Enter it in the app within {minute_count} minutes. It works only once."),
            Highlight(code),
            Paragraph("Don’t share it with anyone. If you didn’t ask for it, ignore this email."),
        ],
    )
