import asyncio
from dataclasses import dataclass, field
from datetime import date, datetime, time
from io import BytesIO
from pathlib import Path
from random import Random
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from fastapi import UploadFile
from sqlalchemy.orm import Session

from dev.demo.pictures import draw_picture
from tickwell.access.scope import Actor
from tickwell.core.calendar import combine_to_utc
from tickwell.photos.schemas import PhotoUpload
from tickwell.photos.service import authorise_upload, insert_photo, store_photo_files
from tickwell.sync.push import push_writes
from tickwell.sync.schemas import PushRequest


@dataclass
class DemoContext:
    session: Session
    actors: dict[str, Actor]
    time_zone: ZoneInfo
    photo_directory: Path
    now: datetime
    random: Random = field(default_factory=lambda: Random(7))
    template_ids: dict[str, UUID] = field(default_factory=dict)

    def build_instant(self, day: date, hour: int) -> datetime:
        return combine_to_utc(day, time(hour), self.time_zone)

    def push_write(self, login: str, at: datetime, **write: object) -> None:
        request = PushRequest.model_validate({"writes": [write | {"write_id": uuid4()}]})
        response = push_writes(
            self.session, actor=self.actors[login], writes=request.writes, now=at
        )
        if error := response.results[0].error:
            raise RuntimeError(f"The server refused a demo write by {login}: {error}")

    def upload_picture(self, login: str, subject: str, **ids: UUID) -> None:
        data = PhotoUpload(file=UploadFile(BytesIO(draw_picture(subject))), **ids)
        remote_key = authorise_upload(self.session, actor=self.actors[login], data=data)
        asyncio.run(store_photo_files(data, self.photo_directory, remote_key))
        insert_photo(self.session, data, remote_key, self.now)
