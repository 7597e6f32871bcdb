"""Calendar periods in an organisation's time zone."""

import datetime as dt
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Annotated, Self
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from pydantic import Field
from sqlalchemy import ColumnElement, SQLColumnExpression, and_

from tickwell.core.schemas import MAX_YEAR, MIN_YEAR, InputSchema

CalendarDate = Annotated[dt.date, Field(ge=dt.date(MIN_YEAR, 1, 1), le=dt.date(MAX_YEAR, 1, 1))]


class PeriodUnit(StrEnum):
    DAY = auto()
    WEEK = auto()
    MONTH = auto()
    QUARTER = auto()


LENGTH_BY_UNIT = {
    PeriodUnit.DAY: relativedelta(days=1),
    PeriodUnit.WEEK: relativedelta(weeks=1),
    PeriodUnit.MONTH: relativedelta(months=1),
    PeriodUnit.QUARTER: relativedelta(months=3),
}


class PeriodQuery(InputSchema):
    period: PeriodUnit = PeriodUnit.WEEK
    date: CalendarDate | None = Field(
        default=None, description="Any day of the period; by default, today."
    )


def combine_to_utc(day: dt.date, wall_time: dt.time, time_zone: ZoneInfo) -> dt.datetime:
    return dt.datetime.combine(day, wall_time, time_zone).astimezone(dt.UTC)


def find_first_date(unit: PeriodUnit, day: dt.date) -> dt.date:
    match unit:
        case PeriodUnit.DAY:
            return day
        case PeriodUnit.WEEK:
            return day - dt.timedelta(days=day.weekday())
        case PeriodUnit.MONTH:
            return day.replace(day=1)
        case PeriodUnit.QUARTER:
            return day.replace(month=day.month - (day.month - 1) % 3, day=1)


@dataclass(frozen=True)
class Period:
    unit: PeriodUnit
    first_date: dt.date
    time_zone: ZoneInfo

    @property
    def start(self) -> dt.datetime:
        return self.get_midnight(self.first_date)

    @property
    def end(self) -> dt.datetime:
        """The first instant after the period."""
        return self.shift_by(1).start

    def get_midnight(self, day: dt.date) -> dt.datetime:
        return combine_to_utc(day, dt.time(), self.time_zone)

    def shift_by(self, period_count: int) -> Self:
        first_date = self.first_date + LENGTH_BY_UNIT[self.unit] * period_count
        return type(self)(self.unit, first_date, self.time_zone)

    def list_dates(self) -> list[dt.date]:
        day_count = (self.shift_by(1).first_date - self.first_date).days
        return [self.first_date + dt.timedelta(days=index) for index in range(day_count)]

    def build_condition(
        self, column: SQLColumnExpression[dt.datetime | None]
    ) -> ColumnElement[bool]:
        return and_(column >= self.start, column < self.end)
