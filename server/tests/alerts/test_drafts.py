from datetime import datetime, timedelta

import pytest

from fanari.alerts import drafts
from fanari.alerts.templates import ENGLISH, GREEK
from fanari.content.events.schemas import EventCategory
from tests.builders import (
    NOW,
    build_article,
    build_beach_rank,
    build_cruise_call,
    build_event,
    build_quake,
)


def build_all_drafts(templates):
    return [
        drafts.build_breaking_alert(build_article(), templates, now=NOW),
        drafts.build_quake_alert(build_quake(magnitude=4.3), templates, now=NOW),
        drafts.build_event_alert(build_event(), templates, now=NOW),
        drafts.build_cruise_alert(build_cruise_call(), templates),
        drafts.build_top_beach_alert(build_beach_rank(), templates),
    ]


def test_english_text():
    assert {draft.title: draft.body for draft in build_all_drafts(ENGLISH)} == {
        "Breaking news": "Waterfront reopens",
        "Magnitude 4.3 earthquake": "South-west of Lixouri · 32 km from Argostoli · 12 km deep",
        "New event: The Birds": "Fri 2 Jul, 10:14 · Kefalos Theatre",
        "Ionian Aurora arrives at 13:14": "In Argostoli until 22:14 · Up to 2,500 passengers",
        "Today’s top beach: Myrtos": "Pylaros · Calm water",
    }


def test_greek_text():
    assert {draft.title: draft.body for draft in build_all_drafts(GREEK)} == {
        "Έκτακτη είδηση": "Waterfront reopens",
        "Σεισμός μεγέθους 4,3": "South-west of Lixouri · 32 χλμ. από Αργοστόλι · Βάθος 12 χλμ.",
        "Νέα εκδήλωση: The Birds": "Παρ 2 Ιουλ, 10:14 · Kefalos Theatre",
        "Το Ionian Aurora φτάνει στις 13:14": "Αργοστόλι, έως 22:14 · Έως 2.500 επιβάτες",
        "Η παραλία της ημέρας: Myrtos": "Pylaros · Calm water",
    }


def test_each_topic_opens_its_screen():
    assert {draft.topic: draft.path for draft in build_all_drafts(ENGLISH)} == {
        "breaking": "/articles/a1",
        "quakes": "/quakes/q1",
        "events-theatre": "/events/e1",
        "cruise": "/cruise",
        "topbeach": "/beaches",
    }


def test_each_topic_has_its_expiry():
    assert {draft.topic: draft.expires_at for draft in build_all_drafts(ENGLISH)} == {
        "breaking": NOW + timedelta(hours=2),
        "quakes": NOW + timedelta(hours=2),
        "events-theatre": NOW + timedelta(hours=24),
        "cruise": build_cruise_call().depart_at,
        "topbeach": datetime.fromisoformat("2027-06-30T00:00:00+03:00"),
    }


def test_event_alert_expires_at_a_start_within_24_hours():
    event = build_event(starts_at=NOW + timedelta(hours=5))

    assert drafts.build_event_alert(event, ENGLISH, now=NOW).expires_at == event.starts_at


@pytest.mark.parametrize("category", EventCategory)
def test_every_event_category_has_a_topic(category):
    draft = drafts.build_event_alert(build_event(category=category), ENGLISH, now=NOW)

    assert draft.topic == f"events-{category}"


def test_all_day_event_without_a_venue_shows_only_its_date():
    event = build_event(is_all_day=True, venue="")

    assert drafts.build_event_alert(event, ENGLISH, now=NOW).body == "Fri 2 Jul"


def test_braces_in_a_title_stay_text():
    event = build_event(title="{title} {0}")

    assert drafts.build_event_alert(event, ENGLISH, now=NOW).title == "New event: {title} {0}"


def test_overnight_cruise_call_names_the_departure_date():
    call = build_cruise_call(depart_at=NOW + timedelta(days=1), capacity=0)

    assert drafts.build_cruise_alert(call, ENGLISH).body == "In Argostoli until Wed 30 Jun, 10:14"
