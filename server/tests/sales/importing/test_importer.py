from datetime import date
from decimal import Decimal

import pytest
from sqlalchemy import select

from castmark.errors import OperatorError
from castmark.sales.importing.importer import import_sales
from castmark.sales.models import SaleRow
from tests.sales.files import format_sales_csv

TODAY = date(2026, 5, 1)


@pytest.fixture
def import_rows(session, stored_catalog, tmp_path):
    def run_import(*row_overrides, encoding="utf-8"):
        path = tmp_path / "sales.csv"
        path.write_text(format_sales_csv(*row_overrides), encoding=encoding)
        return import_sales(session, path, TODAY)

    return run_import


def load_sales(session):
    return session.execute(select(SaleRow.__table__).order_by(SaleRow.id)).all()


def test_only_the_columns_of_a_sale_are_stored(import_rows, session):
    import_rows({"buyer": "Ada Example"})

    assert [sale._asdict() for sale in load_sales(session)] == [
        {
            "id": "1001",
            "release_id": "HKG87 Red",
            "condition": "carded",
            "sold_at": date(2026, 4, 25),
            "price": Decimal("4.50"),
            "currency": "USD",
            "url": "https://example.com/1001",
        }
    ]


def test_second_import_changes_nothing(import_rows):
    import_rows({}, {"id": "1002"})

    assert import_rows({}, {"id": "1002"}).merge_counts == (0, 0, 0)


def test_id_with_zero_decimals_is_the_same_sale(import_rows):
    import_rows({"id": "1001"})

    assert import_rows({"id": "1001.0"}).merge_counts.written_count == 0


def test_corrected_row_updates_its_sale(import_rows, session):
    import_rows({})
    import_rows({"price": "6.00"})

    assert [sale.price for sale in load_sales(session)] == [6]


def test_row_that_is_no_longer_clean_removes_its_sale(import_rows, session):
    import_rows({}, {"id": "1002"})
    import_rows({"quantity": "3"})

    assert [sale.id for sale in load_sales(session)] == ["1002"]


def test_row_that_matches_another_release_moves_its_sale(import_rows, session):
    import_rows({})
    import_rows({"title": "Hot Wheels 2023 '82 Toyota Supra Super Treasure Hunt"})

    assert [sale.release_id for sale in load_sales(session)] == ["HKL08 Spectraflame red"]


def test_invalid_row_keeps_its_stored_sale(import_rows, session):
    import_rows({})
    import_rows({"price": ""})

    assert len(load_sales(session)) == 1


def test_last_row_of_a_repeated_id_wins(import_rows, session):
    import_rows({"price": "4.00"}, {"price": "5.00"})

    assert [sale.price for sale in load_sales(session)] == [5]


@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"quantity": "2"}, "lot"),
        ({"best_offer_accepted": "Yes"}, "best_offer"),
        ({"marketplace_condition": "Used"}, "unknown_condition"),
    ],
)
def test_rejected_row_is_counted_and_not_stored(import_rows, session, overrides, expected_reason):
    summary = import_rows(overrides)

    assert summary.row_counts == {expected_reason: 1}
    assert load_sales(session) == []


@pytest.mark.parametrize(
    ("column", "value"),
    [
        ("id", ""),
        ("id", "10\x0001"),
        ("id", "3.58473E+11"),
        ("title", ""),
        ("price", "0"),
        ("sold_at", ""),
        ("sold_at", "2026-05-02"),
        ("url", "http://example.com/1"),
        ("url", "javascript:alert(1)"),
        ("url", "https://user:password@example.com/1"),
        ("quantity", "0"),
        ("best_offer_accepted", "perhaps"),
    ],
)
def test_invalid_cell_is_logged_with_its_line_and_column(import_rows, caplog, column, value):
    import_rows({column: value})

    assert f"Skipped line 2: {column} " in caplog.text


def test_log_omits_the_text_of_an_invalid_row(import_rows, caplog):
    import_rows({"sold_at": "Ada Example", "buyer": "Ada Example"})

    assert "ada example" not in caplog.text.lower()


def test_later_row_decides_the_date_order_of_an_earlier_one(import_rows, session):
    import_rows({"sold_at": "03/04/2026"}, {"id": "1002", "sold_at": "25/04/2026"})

    assert load_sales(session)[0].sold_at == date(2026, 4, 3)


def test_byte_order_mark_is_ignored(import_rows):
    assert import_rows({}, encoding="utf-8-sig").row_counts == {None: 1}


def test_other_encoding_is_an_error(import_rows):
    with pytest.raises(OperatorError, match="not UTF-8"):
        import_rows({}, encoding="utf-16")


def test_empty_catalog_is_an_error(session, tmp_path):
    with pytest.raises(OperatorError, match="catalog is empty"):
        import_sales(session, tmp_path / "sales.csv", TODAY)
