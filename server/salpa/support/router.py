from fastapi import APIRouter

from salpa.context import Context
from salpa.support.schemas import SupportContacts

router = APIRouter(tags=["support"])


@router.get("/support/contacts")
async def get_support_contacts(context: Context) -> SupportContacts:
    settings = context.settings
    return SupportContacts(phone=settings.support_phone, email=settings.support_email)
