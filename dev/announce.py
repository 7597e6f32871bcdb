"""Prints the addresses and demo logins once `npm run dev` is ready, below its start-up output."""

import httpx2

from dev.demo.people import DEMO_PASSWORD

API_URL = "http://localhost:8000"
PREVIEW_URL = "http://localhost:8082"
BUILD_TIMEOUT_SECONDS = 600


def announce_readiness() -> None:
    transport = httpx2.HTTPTransport(retries=10)
    with httpx2.Client(transport=transport, timeout=BUILD_TIMEOUT_SECONDS) as client:
        client.get(f"{PREVIEW_URL}/dev/index.bundle?platform=web&dev=true&minify=false")
        client.get(f"{API_URL}/health")
    print(f"Preview {PREVIEW_URL}, API {API_URL}, Metro http://localhost:8081")
    print("Demo logins: ana (employee), marta (manager), olivia (admin)")
    print(f"Password: {DEMO_PASSWORD}")


if __name__ == "__main__":
    announce_readiness()
