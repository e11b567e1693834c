def test_write_announces_a_higher_revision(client, owner):
    with client.websocket_connect(f"{owner.store_path}/notifications") as websocket:
        websocket.send_json({"token": owner.token})
        initial_revision = websocket.receive_json()["revision"]

        owner.create_item()

        # A LISTEN connection that has just opened announces the current revision once more.
        assert any(websocket.receive_json()["revision"] > initial_revision for _ in range(2))
