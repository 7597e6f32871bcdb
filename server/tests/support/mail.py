import email
import email.policy


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.is_refusing = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.is_refusing:
            return "451 Try again later"
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


def get_body_lines(message):
    return message.get_body(("plain",)).get_content().splitlines()
