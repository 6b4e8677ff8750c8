"""The endpoint that deletes the signed-in account."""

from http import HTTPStatus

from fastapi import APIRouter

from salpa.account_deletion.service import erase_account
from salpa.accounts.dependencies import CurrentUser
from salpa.context import Context

router = APIRouter(tags=["accounts"])


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(user: CurrentUser, context: Context) -> None:
    """Delete the account, unless it has an open booking or a refund due."""
    await erase_account(context, user.id)
