import csv

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from castmark.cli import cli
from castmark.errors import OperatorError
from castmark.sales.models import SaleRow
from tests.sales.files import CLEAN_ROW, format_sales_csv


@pytest.fixture
def run_import(stored_catalog, tmp_path, monkeypatch):
    """Return a function that imports a CSV text as sales.csv in the working directory."""
    monkeypatch.chdir(tmp_path)

    def invoke_command(text, *options):
        (tmp_path / "sales.csv").write_text(text, encoding="utf-8")
        arguments = ["sales", "import", "sales.csv", *options]
        return CliRunner().invoke(cli, arguments, catch_exceptions=False).stdout

    return invoke_command


def read_report(directory):
    with (directory / "report.csv").open(encoding="utf-8", newline="") as file:
        return list(csv.reader(file))


def load_sale_ids(session):
    return session.scalars(select(SaleRow.id)).all()


def test_import_commits_the_clean_sales(run_import, session):
    run_import(format_sales_csv({}))

    assert load_sale_ids(session) == ["1001"]


def test_summary_counts_the_rows_by_reason(run_import):
    output = run_import(format_sales_csv({}, {"id": "2", "title": "Hot Wheels lot"}))

    assert output.splitlines() == [
        "Read 2 rows: 1 clean.",
        "  lot: 1",
        "Sales added or changed: 1. Removed: 0.",
    ]


def test_dry_run_stores_nothing(run_import, session):
    run_import(format_sales_csv({}), "--dry-run")

    assert load_sale_ids(session) == []


def test_file_error_stores_none_of_the_earlier_rows(run_import, session):
    with pytest.raises(OperatorError, match="ambiguous sold_at"):
        run_import(format_sales_csv({}, {"id": "2", "sold_at": "03/04/2026"}))

    assert load_sale_ids(session) == []


def test_file_without_a_valid_row_is_an_error(run_import):
    with pytest.raises(OperatorError, match="every row is invalid"):
        run_import(format_sales_csv({"url": ""}))


def test_report_states_the_outcome_of_each_row(run_import, tmp_path):
    run_import(format_sales_csv({}, {"id": "2", "price": ""}), "--report", "report.csv")

    assert read_report(tmp_path) == [
        ["id", "title", "release_id", "toy_number", "condition", "clean", "rejection_reason"],
        ["1001", CLEAN_ROW["title"], "HKG87 Red", "HKG87", "carded", "true", ""],
        ["2", CLEAN_ROW["title"], "", "", "", "false", "invalid_row"],
    ]


@pytest.mark.parametrize("formula", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_report_escapes_spreadsheet_formulas(run_import, tmp_path, formula):
    run_import(format_sales_csv({"id": formula, "title": formula}), "--report", "report.csv")

    assert read_report(tmp_path)[1][:2] == [f"'{formula}", f"'{formula}"]


def test_report_cannot_overwrite_the_sales_file(run_import):
    with pytest.raises(OperatorError, match="would overwrite"):
        run_import(format_sales_csv({}), "--report", "./sales.csv")


def test_unwritable_report_is_an_error(run_import):
    with pytest.raises(OperatorError, match="cannot write --report"):
        run_import(format_sales_csv({}), "--report", "absent/report.csv")
