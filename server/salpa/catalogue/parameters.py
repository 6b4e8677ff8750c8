"""Path and query parameters that several routers share."""

from typing import Annotated

from fastapi import Path, Query

from salpa.catalogue.field_types import CountryCode
from salpa.core.schemas import IntegerId, Slug

CountryCodeQuery = Annotated[CountryCode | None, Query(alias="countryCode")]
DepartureIdPath = Annotated[IntegerId, Path(alias="departureId")]
PropertyIdPath = Annotated[Slug, Path(alias="propertyId")]
