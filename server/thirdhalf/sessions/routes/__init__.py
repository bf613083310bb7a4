from fastapi import APIRouter

from thirdhalf.sessions.routes import (
    guests,
    lifecycle,
    participants,
    planning,
    reminders,
    restaurants,
    slots,
)

router = APIRouter(tags=["sessions"])
router.include_router(participants.router)
router.include_router(lifecycle.router)
router.include_router(slots.router)
router.include_router(restaurants.router)
router.include_router(planning.router)
router.include_router(guests.router)
router.include_router(reminders.router)
