from thirdhalf.places.geonames_reader import remove_nicknames

CITY_NAMES = {"paris", "warsaw", "york"}


def test_phrase_that_names_another_city_is_removed():
    other_names = ["Paris of the North", "Warszawa"]

    assert remove_nicknames(other_names, town_name="Warsaw", city_names=CITY_NAMES) == ["Warszawa"]


def test_translation_that_shares_a_word_with_the_town_name_stays():
    names = remove_nicknames(["Nueva York"], town_name="New York City", city_names=CITY_NAMES)

    assert names == ["Nueva York"]
