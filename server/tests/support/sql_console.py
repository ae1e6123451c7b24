"""Calls to the SQL console."""


async def run_sql(client, script, scenario_id=None):
    response = await client.post("/v1/sql/runs", json={"script": script, "scenarioId": scenario_id})
    assert response.status_code == 200, response.text
    return response.json()


async def get_last_rows(client, script, scenario_id=None):
    run = await run_sql(client, script, scenario_id)
    assert run["error"] is None
    return run["results"][-1]["rows"]
