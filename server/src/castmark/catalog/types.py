"""Enumerations of the catalog. The values are the same in PostgreSQL, JSON and SQLite."""

from typing import Literal

Line = Literal["mainline", "treasureHunt", "superTreasureHunt", "premium", "multipack", "exclusive"]

ChaseKind = Literal["TH", "STH"]

ColorFamily = Literal[
    "red",
    "orange",
    "yellow",
    "gold",
    "green",
    "teal",
    "blue",
    "purple",
    "pink",
    "brown",
    "black",
    "gray",
    "silver",
    "white",
    "other",
]

LINE_BY_CHASE_KIND: dict[ChaseKind, Line] = {"TH": "treasureHunt", "STH": "superTreasureHunt"}
CHASE_KIND_BY_LINE = {line: kind for kind, line in LINE_BY_CHASE_KIND.items()}
