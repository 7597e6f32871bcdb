from datetime import datetime, timedelta

START_TIME = "2027-01-08T08:00:00Z"


class FakeClock:
    def __init__(self):
        self.reset_time()

    def reset_time(self):
        self.set_time(START_TIME)

    def get_time(self):
        return self.now

    def set_time(self, instant):
        self.now = datetime.fromisoformat(instant)

    def advance_time(self, **duration):
        self.now += timedelta(**duration)
