from uuid import uuid4

from thirdhalf.core.database import open_transaction
from thirdhalf.places.models import PlaceKind
from thirdhalf.places.records import PlaceRecord
from thirdhalf.places.storage import store_places

SPOT_LAT = 48.8566
SPOT_LON = 2.3522
METERS_PER_LATITUDE_DEGREE = 111_195


def create_place(name, *, kind=PlaceKind.RESTAURANT, meters_north=100, **fields):
    lat = SPOT_LAT + meters_north / METERS_PER_LATITUDE_DEGREE
    record = PlaceRecord(id=uuid4().hex, kind=kind, name=name, lat=lat, lon=SPOT_LON, **fields)
    with open_transaction() as db:
        store_places(db, [record])
