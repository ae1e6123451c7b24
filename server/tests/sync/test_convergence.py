import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.content import CORRECT_ANSWERS
from tests.support.devices import SimulatedDevice
from tests.support.progress import LessonRun

DEVICE_COUNT = 3

clock_skews = st.lists(
    st.timedeltas(timedelta(days=-400), timedelta(days=400)),
    min_size=DEVICE_COUNT,
    max_size=DEVICE_COUNT,
)
# Each step answers a task on one device, which then performs a network operation.
steps = st.lists(
    st.tuples(
        st.integers(0, DEVICE_COUNT - 1),
        st.sampled_from(list(CORRECT_ANSWERS)),
        st.booleans(),
        st.sampled_from(["offline", "push", "drop_reply", "repeat", "pull", "join_run"]),
    ),
    min_size=5,
    max_size=30,
)
property_settings = settings(
    derandomize=True,
    deadline=None,
    max_examples=25,
    # Each example creates an account of its own, so the fixtures can be shared.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


def queue_answer(device, run, task_type, is_correct):
    updated_at = device.read_clock().isoformat()
    device.pending_changes += [
        run.build_attempt(task_type, correct=is_correct, runId=device.run_id),
        run.build_position(
            lastStepId=f"intro.{task_type}", runId=device.run_id, updatedAt=updated_at
        ),
    ]


async def perform_operation(device, operation):
    match operation:
        case "push" | "drop_reply":
            await device.push(drop_reply=operation == "drop_reply")
        case "repeat":
            await device.repeat_acknowledged_pushes()
        case "pull":
            await device.pull()
        case "join_run":
            await device.pull()
            if progress := device.records.get(("lessonProgress", "intro")):
                device.run_id = progress["runId"]


@pytest.fixture
def simulate_devices(create_user, create_user_client, lesson_versions):
    """Return an async function that plays `steps` on a new account, then syncs every device."""
    run = LessonRun(lesson_versions)

    async def simulate(clock_skews, steps):
        user = await create_user()
        devices = [SimulatedDevice(await create_user_client(user), skew) for skew in clock_skews]

        async def play_device_steps(device):
            for device_index, task_type, is_correct, operation in steps:
                if devices[device_index] is device:
                    queue_answer(device, run, task_type, is_correct)
                    await perform_operation(device, operation)
            await device.push()

        await asyncio.gather(*map(play_device_steps, devices))
        await asyncio.gather(*(device.pull() for device in devices))
        return devices

    return simulate


@property_settings
@given(clock_skews=clock_skews, steps=steps)
async def test_devices_converge_on_the_server_state(simulate_devices, clock_skews, steps):
    devices = await simulate_devices(clock_skews, steps)
    new_device = SimulatedDevice(devices[0].client)

    await new_device.pull()

    assert [device.records for device in devices] == [new_device.records] * DEVICE_COUNT


@property_settings
@given(clock_skews=clock_skews, steps=steps)
async def test_every_attempt_is_counted_exactly_once(simulate_devices, clock_skews, steps):
    devices = await simulate_devices(clock_skews, steps)

    attempt_counts = {
        key: data["attemptCount"]
        for (record_type, key), data in devices[0].records.items()
        if record_type == "taskSummary"
    }
    assert attempt_counts == Counter(f"intro.{task_type}" for _, task_type, _, _ in steps)
