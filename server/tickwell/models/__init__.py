"""Every table. Importing this package registers all of them in `metadata`."""

from tickwell.core.database import Base
from tickwell.models import (
    absences,
    alerts,
    departments,
    digest,
    login_sessions,
    organisations,
    photos,
    recurrence,
    reviews,
    shifts,
    snapshots,
    sync,
    tasks,
    tech_requests,
    templates,
    users,
)

metadata = Base.metadata
