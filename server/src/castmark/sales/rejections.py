"""The reasons why a row of a sales file is not a clean sale."""

from typing import Literal

RejectionReason = Literal[
    "invalid_row",
    "unsupported_item",
    "custom",
    "lot",
    "unknown_release",
    "ambiguous_release",
    "unknown_condition",
    "best_offer",
]
