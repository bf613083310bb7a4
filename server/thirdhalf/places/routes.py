from typing import Annotated

from fastapi import APIRouter, Depends, Query

from thirdhalf.auth.dependencies import LoginId, get_signed_in_user
from thirdhalf.auth.tokens import authenticate_login
from thirdhalf.core.clock import get_now
from thirdhalf.core.database import open_reader
from thirdhalf.core.schemas import Latitude, Longitude
from thirdhalf.places import search
from thirdhalf.places.schemas import LocalTime, SpotList
from thirdhalf.places.time_zones import convert_to_wall_time, find_time_zone, format_time_zone

router = APIRouter(prefix="/places", tags=["places"])


@router.get("")
def search_spots(
    query: Annotated[str, Query(max_length=100)],
    login_id: LoginId,
    lat: Latitude | None = None,
    lon: Longitude | None = None,
) -> SpotList:
    with open_reader() as db:
        authenticate_login(db, login_id)
        return SpotList(items=search.search_spots(db, query=query, lat=lat, lon=lon))


@router.get("/local-time", dependencies=[Depends(get_signed_in_user)])
def get_local_time(lat: Latitude, lon: Longitude) -> LocalTime:
    time_zone = find_time_zone(lat=lat, lon=lon)
    return LocalTime(
        time_zone=time_zone,
        time_zone_label=format_time_zone(time_zone),
        local_now=convert_to_wall_time(get_now(), time_zone).replace(microsecond=0),
    )
