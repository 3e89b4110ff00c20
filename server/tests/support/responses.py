def get_ids(response):
    assert response.status_code == 200
    return [record["id"] for record in response.json()]
