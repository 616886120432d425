from datetime import timedelta
from decimal import Decimal

import pytest

from castmark.sales.dates import get_utc_date
from castmark.sales.models import SaleRow
from castmark.sales.schemas import BatchPricesReply
from tests.factories import build_casting, build_catalog, build_release, insert_catalog


@pytest.fixture(autouse=True)
def insert_releases(session):
    releases = [build_release(toy_number="HKG87"), build_release(toy_number="HKL08")]
    insert_catalog(session, build_catalog([build_casting()], releases))


def insert_sale(session, sale_id, *, age_days=0, release_id="HKG87"):
    session.add(
        SaleRow(
            id=sale_id,
            release_id=release_id,
            condition="loose",
            sold_at=get_utc_date() - timedelta(days=age_days),
            price=Decimal("4.5"),
            currency="EUR",
            url="https://example.com/sale",
        )
    )
    session.commit()


def get_sale_ids(client, release_id):
    return [sale["id"] for sale in client.get(f"/prices/{release_id}").json()["sales"]]


def test_sale_has_camel_case_keys_and_a_decimal_string(client, session):
    insert_sale(session, "1")

    assert client.get("/prices/HKG87").json()["sales"] == [
        {
            "id": "1",
            "condition": "loose",
            "soldAt": get_utc_date().isoformat(),
            "price": "4.50",
            "currency": "EUR",
            "url": "https://example.com/sale",
            "clean": True,
        }
    ]


def test_sales_older_than_180_days_are_omitted(client, session):
    insert_sale(session, "included", age_days=180)
    insert_sale(session, "omitted", age_days=181)

    assert get_sale_ids(client, "HKG87") == ["included"]


def test_sales_are_ordered_newest_first(client, session):
    insert_sale(session, "1", age_days=9)
    insert_sale(session, "2", age_days=1)

    assert get_sale_ids(client, "HKG87") == ["2", "1"]


def test_sales_of_another_release_are_omitted(client, session):
    insert_sale(session, "1", release_id="HKL08")

    assert get_sale_ids(client, "HKG87") == []


def test_unknown_release_is_not_found(client):
    assert client.get("/prices/absent").status_code == 404


@pytest.mark.parametrize("url", ["/prices/HKG87", "/prices?releaseId=HKG87"])
def test_reply_is_cacheable(client, url):
    assert client.get(url).headers["Cache-Control"] == "public, max-age=300"


def test_batch_has_one_entry_for_each_known_release(client, session):
    insert_sale(session, "1")

    reply = client.get("/prices", params={"releaseId": ["HKG87", "HKL08", "HKG87", "absent"]})

    counts = [(entry["releaseId"], len(entry["sales"])) for entry in reply.json()["releases"]]
    assert sorted(counts) == [("HKG87", 1), ("HKL08", 0)]


def test_batch_equals_the_serialization_of_its_reply_model(client, session):
    insert_sale(session, 'quote " and backslash \\')

    reply = client.get("/prices?releaseId=HKG87").json()

    assert BatchPricesReply.model_validate(reply).model_dump(mode="json", by_alias=True) == reply


@pytest.mark.parametrize(("id_count", "expected_status"), [(0, 422), (100, 200), (101, 422)])
def test_batch_takes_1_to_100_ids(client, id_count, expected_status):
    reply = client.get("/prices", params={"releaseId": list(range(id_count))})

    assert reply.status_code == expected_status


@pytest.mark.parametrize("url", ["/prices/a%00b", "/prices?releaseId=a%00b"])
def test_id_with_a_nul_byte_is_rejected(client, url):
    assert client.get(url).status_code == 422
