"""Rotated rectangles in image coordinates, where y increases downward."""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace

PARALLEL_TOLERANCE_DEGREES = 45


@dataclass(frozen=True)
class Box:
    center_x: float
    center_y: float
    width: float
    height: float
    # The reading direction, in degrees clockwise from the x axis.
    angle: float = 0

    @property
    def aspect_ratio(self) -> float:
        return self.width / self.height

    def rotate(self, quarter_turn_count: int) -> "Box":
        """Return the same rectangle with its reading direction turned clockwise."""
        is_transposed = quarter_turn_count % 2 == 1
        width, height = (self.height, self.width) if is_transposed else (self.width, self.height)
        return replace(self, width=width, height=height, angle=self.angle + 90 * quarter_turn_count)

    def align_with(self, angle: float) -> "Box":
        """Return the same rectangle with the reading direction that is nearest to `angle`."""
        return self.rotate(round((angle - self.angle) / 90))

    def is_parallel_to(self, angle: float, tolerance: float = PARALLEL_TOLERANCE_DEGREES) -> bool:
        return abs((angle - self.angle + 90) % 180 - 90) <= tolerance

    def convert_to_local(self, other: "Box") -> "Box":
        """Express `other` in the coordinates whose origin and x axis are those of this box."""
        x, y = _rotate_point(
            other.center_x - self.center_x, other.center_y - self.center_y, -self.angle
        )
        return Box(x, y, other.width, other.height, other.angle - self.angle)

    def convert_from_local(self, other: "Box") -> "Box":
        """Invert `convert_to_local`."""
        x, y = _rotate_point(other.center_x, other.center_y, self.angle)
        return Box(
            self.center_x + x,
            self.center_y + y,
            other.width,
            other.height,
            other.angle + self.angle,
        )

    def covers_line(self, other: "Box") -> bool:
        """Return whether `other` is the same text line as this box, or a part of it."""
        local = self.convert_to_local(other)
        return (
            abs(local.center_y) < self.height / 3
            and abs(local.center_x) + other.width / 2 < (self.width + self.height) / 2
        )

    def list_corners(self) -> list[tuple[float, float]]:
        offsets = [
            _rotate_point(x_sign * self.width / 2, y_sign * self.height / 2, self.angle)
            for x_sign in (-1, 1)
            for y_sign in (-1, 1)
        ]
        return [(self.center_x + x, self.center_y + y) for x, y in offsets]


@dataclass(frozen=True)
class Bounds:
    """A rectangle whose edges are measured along axes that are rotated by `angle`."""

    left: float
    top: float
    right: float
    bottom: float
    angle: float

    def clip_to(self, box: Box) -> Box:
        """Return the part of this rectangle that is within the bounds of `box`."""
        limits = compute_bounds([box], self.angle)
        left, right = max(self.left, limits.left), min(self.right, limits.right)
        top, bottom = max(self.top, limits.top), min(self.bottom, limits.bottom)
        center = _rotate_point((left + right) / 2, (top + bottom) / 2, self.angle)
        return Box(*center, max(1, right - left), max(1, bottom - top), self.angle)


def compute_bounds(boxes: Sequence[Box], angle: float) -> Bounds:
    points = [_rotate_point(x, y, -angle) for box in boxes for x, y in box.list_corners()]
    x_values, y_values = zip(*points, strict=True)
    return Bounds(min(x_values), min(y_values), max(x_values), max(y_values), angle)


def _rotate_point(x: float, y: float, angle: float) -> tuple[float, float]:
    cosine, sine = math.cos(math.radians(angle)), math.sin(math.radians(angle))
    return x * cosine - y * sine, x * sine + y * cosine
