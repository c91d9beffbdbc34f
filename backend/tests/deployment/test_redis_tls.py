from contextlib import aclosing

import pytest
from limits import parse

from app.runtime import Runtime
from tests.deployment.programs import HOST, find_free_port, run_server_program


async def ping_shared_client(runtime):
    """Socket.IO also uses this client."""
    return await runtime.redis.ping()


async def hit_rate_limiter(runtime):
    return await runtime.rate_limiter.hit(parse("100/minute"), "example")


async def ping_celery_broker(runtime):
    with runtime.celery.connection_for_write() as connection:
        return connection.channel().client.ping()


pytestmark = pytest.mark.parametrize(
    "use_redis", [ping_shared_client, hit_rate_limiter, ping_celery_broker]
)


@pytest.fixture(scope="module")
async def redis_port(certificate):
    port = find_free_port()
    arguments = [
        *("redis-server", "--bind", HOST, "--port", 0, "--tls-port", port, "--save", ""),
        *("--tls-cert-file", certificate.path, "--tls-key-file", certificate.key_path),
        *("--tls-auth-clients", "no"),
    ]
    async with run_server_program(arguments, port):
        yield port


@pytest.fixture
def connect_to_redis(settings, gateways, use_redis):
    async def use_redis_at(redis_url):
        tls_settings = settings.model_copy(update={"redis_url": redis_url})
        async with aclosing(Runtime(tls_settings, gateways)) as runtime:
            return await use_redis(runtime)

    return use_redis_at


async def test_certificate_of_unknown_authority_is_refused(connect_to_redis, redis_port):
    with pytest.raises(Exception, match="certificate verify failed: self-signed"):
        await connect_to_redis(f"rediss://{HOST}:{redis_port}/0")


async def test_certificate_of_another_host_is_refused(connect_to_redis, redis_port, certificate):
    with pytest.raises(Exception, match="certificate verify failed: Hostname mismatch"):
        await connect_to_redis(f"rediss://localhost:{redis_port}/0?ssl_ca_certs={certificate.path}")


async def test_certificate_of_private_authority_is_accepted(
    connect_to_redis, redis_port, certificate
):
    assert await connect_to_redis(f"rediss://{HOST}:{redis_port}/0?ssl_ca_certs={certificate.path}")


async def test_certificate_of_system_authority_is_accepted(
    connect_to_redis, redis_port, certificate, monkeypatch
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate.path))

    assert await connect_to_redis(f"rediss://{HOST}:{redis_port}/0")
