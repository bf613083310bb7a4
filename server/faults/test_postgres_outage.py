from faults.processes import wait_until


def test_socket_is_refused_instead_of_left_waiting(deployment, organiser, open_socket):
    with deployment.postgres.simulate_crash():
        socket = open_socket(organiser)
        refusals = wait_until(lambda: socket.refusals, timeout_seconds=10)

    assert refusals[0] == "events_unavailable"


def test_request_fails_without_signing_the_user_out(deployment, organiser):
    with deployment.postgres.simulate_crash():
        response = organiser.get("/me")

    assert response.status_code == 503


def test_health_check_reports_the_outage(deployment, organiser):
    with deployment.postgres.simulate_crash():
        response = organiser.get("/health")

    assert response.status_code == 503


def test_first_request_after_a_restart_succeeds(deployment, organiser):
    with deployment.postgres.simulate_crash():
        pass

    assert organiser.get("/me").status_code == 200
