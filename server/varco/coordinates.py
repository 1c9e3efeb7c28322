"""Coordinates in query strings."""

from typing import Any, NamedTuple

from marshmallow import ValidationError, fields


class Coordinates(NamedTuple):
    lat: float
    lng: float


def parse_numbers(value: object, names: tuple[str, ...]) -> list[float]:
    """Parse one comma-separated number for each of `names`."""
    try:
        numbers = [float(part) for part in str(value).split(",")]
    except ValueError:
        numbers = []
    if len(numbers) != len(names):
        raise ValidationError(f"Must be {len(names)} comma-separated numbers: {','.join(names)}.")
    return numbers


def validate_degrees(name: str, value: float, limit: int) -> None:
    if not -limit <= value <= limit:
        raise ValidationError(f"{name} ({value}) must be between -{limit} and {limit}.")


class CoordinatesField(fields.Field[Coordinates]):
    """`lat,lng` in degrees."""

    def __init__(self, **kwargs: Any) -> None:
        metadata = {"type": "string", "description": "lat,lng", "examples": ["46.498,11.354"]}
        super().__init__(metadata=metadata, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Coordinates:
        coordinates = Coordinates(*parse_numbers(value, Coordinates._fields))
        validate_degrees("lat", coordinates.lat, 90)
        validate_degrees("lng", coordinates.lng, 180)
        return coordinates
