"""Converts catalogue rows into response schemas."""

from salpa.catalogue.models import Airport, RoomType
from salpa.catalogue.pictures import PictureSize, get_picture_key
from salpa.catalogue.schemas import AirportSummary, Picture, RoomTypeDetail
from salpa.core.language import Language


def localize_optional_text(text: dict[str, str] | None, language: Language) -> str | None:
    return text[language] if text else None


def build_picture(picture_id: str) -> Picture:
    return Picture(
        card_path=f"/{get_picture_key(picture_id, PictureSize.CARD)}",
        gallery_path=f"/{get_picture_key(picture_id, PictureSize.GALLERY)}",
    )


def build_optional_picture(picture_id: str | None) -> Picture | None:
    return build_picture(picture_id) if picture_id else None


def build_room_type_detail(room_type: RoomType, language: Language) -> RoomTypeDetail:
    return RoomTypeDetail(
        code=room_type.code,
        name=room_type.name[language],
        description=localize_optional_text(room_type.description, language),
        max_occupancy=room_type.max_occupancy,
    )


def build_airport_summary(airport: Airport, language: Language) -> AirportSummary:
    return AirportSummary(
        iata=airport.iata,
        name=airport.name[language],
        short_name=airport.short_name[language],
        city=airport.city[language],
    )
