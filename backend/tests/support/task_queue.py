from app.runtime import QUEUE_NAMES
from app.tasks import TASKS
from app.unit_of_work import open_unit_of_work

TASK_FUNCTIONS = {definition.name: definition.function for definition in TASKS}


class TaskQueue:
    """Consumes the real Celery queues in the test's own event loop, in place of a worker."""

    def __init__(self, runtime):
        self._runtime = runtime

    def pop_tasks(self):
        """Remove the queued tasks and return them as (name, arguments), without running them."""
        messages = []
        with self._runtime.celery.connection_for_read() as connection:
            for queue_name in QUEUE_NAMES:
                while message := connection.default_channel.basic_get(queue_name, no_ack=True):
                    messages.append(message)
        return [(message.headers["task"], message.payload[1]) for message in messages]

    async def run_task(self, task_name, **arguments):
        async with open_unit_of_work(self._runtime) as unit_of_work:
            await TASK_FUNCTIONS[task_name](unit_of_work, **arguments)

    async def run_queued_tasks(self):
        """Run the queued tasks, and those that they enqueue."""
        while tasks := self.pop_tasks():
            for task_name, arguments in tasks:
                await self.run_task(task_name, **arguments)
