from http import HTTPStatus

from fastapi import APIRouter, Request

from salpa.accounts.dependencies import CurrentUser, SessionId
from salpa.accounts.schemas import (
    SavedTravellers,
    SignInCodeReceipt,
    SignInCodeRequest,
    SignInCodeVerification,
    SignInResult,
    UserProfile,
    UserProfileUpdate,
)
from salpa.accounts.sessions import revoke_session
from salpa.accounts.sign_in import CODE_LIFETIME, exchange_code_for_token, send_sign_in_code
from salpa.accounts.travellers import load_saved_travellers, overwrite_saved_travellers
from salpa.accounts.users import normalize_email, update_user
from salpa.context import Context, ReadSession, WriteSession
from salpa.core.language import RequestLanguage

router = APIRouter(tags=["accounts"])


@router.post("/auth/request")
async def request_sign_in_code(
    body: SignInCodeRequest, request: Request, context: Context, language: RequestLanguage
) -> SignInCodeReceipt:
    """Email a six-digit code. The response is the same for known and unknown addresses."""
    client_address = request.client.host if request.client else ""
    await send_sign_in_code(context, normalize_email(body.email), client_address, language)
    return SignInCodeReceipt(
        resend_delay_seconds=context.settings.sign_in_resend_delay_seconds,
        expires_in_seconds=int(CODE_LIFETIME.total_seconds()),
    )


@router.post("/auth/verify")
async def verify_sign_in_code(
    body: SignInCodeVerification, context: Context, language: RequestLanguage
) -> SignInResult:
    """Exchange the code for a session token. The first sign-in creates the account."""
    return await exchange_code_for_token(context, normalize_email(body.email), body.code, language)


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(user: CurrentUser, session_id: SessionId, session: WriteSession) -> None:
    """Revoke this token. The account's other devices stay signed in."""
    await revoke_session(session, user.id, session_id)


@router.get("/me")
async def get_profile(user: CurrentUser) -> UserProfile:
    return UserProfile.model_validate(user)


@router.patch("/me")
async def update_profile(
    body: UserProfileUpdate, user: CurrentUser, session: WriteSession
) -> UserProfile:
    return UserProfile.model_validate(await update_user(session, user.id, body))


@router.get("/me/travellers")
async def list_saved_travellers(user: CurrentUser, session: ReadSession) -> SavedTravellers:
    """List the saved travellers. Those of the latest booking come first, in its order."""
    return SavedTravellers(items=await load_saved_travellers(session, user.id))


@router.put("/me/travellers")
async def replace_saved_travellers(
    body: SavedTravellers, user: CurrentUser, session: WriteSession, context: Context
) -> SavedTravellers:
    await overwrite_saved_travellers(session, user.id, body.items, context.get_today())
    return body
