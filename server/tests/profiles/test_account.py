import pytest


def test_display_name_is_normalised(organiser):
    response = organiser.patch("/me", json={"displayName": "  Ana\u202e  B "})

    assert response.json()["displayName"] == "Ana B"


def test_omitted_fields_keep_their_values(organiser):
    organiser.patch("/me", json={"weeklyGoal": 5})

    account = organiser.get("/me").json()
    assert (account["displayName"], account["weeklyGoal"]) == ("Léa", 5)


@pytest.mark.parametrize(
    "body",
    [{"displayName": " A "}, {"displayName": "A" * 31}, {"weeklyGoal": 0}, {"weeklyGoal": 15}],
)
def test_out_of_range_value_is_rejected(organiser, body):
    assert organiser.patch("/me", json=body).json()["fields"].keys() == body.keys()
