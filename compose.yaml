# One instance and its database. Put a proxy that ends TLS in front: see docs/deployment.md.
services:
  app:
    build: .
    env_file: .env
    environment:
      HOST: 0.0.0.0
      PORT: 3000
      DATA_DIR: /data
      DATABASE_URL: postgres://handmedown:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/handmedown
      # A proxy on the host arrives from Docker's own network.
      TRUSTED_PROXIES: 172.16.0.0/12
    ports: ['127.0.0.1:3000:3000']
    volumes: ['photos:/data']
    depends_on:
      database: { condition: service_healthy }
    restart: unless-stopped
    stop_grace_period: 30s

  database:
    image: postgres:17
    environment:
      POSTGRES_USER: handmedown
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: ['CMD', 'pg_isready', '-h', '127.0.0.1', '-U', 'handmedown']
      interval: 5s
    restart: unless-stopped

volumes:
  photos:
  database:
