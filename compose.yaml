x-server: &server
  build: .
  init: true
  restart: unless-stopped
  stop_grace_period: 30s
  env_file: .env
  volumes: ['data:/data']
  depends_on:
    database:
      condition: service_healthy

x-environment: &environment
  DATABASE_URL: postgres://pinecap:${POSTGRES_PASSWORD:?set it in .env}@database/pinecap
  DATA_DIRECTORY: /data
  HOST: 0.0.0.0
  PORT: 3000

services:
  database:
    image: postgres:15
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: pinecap
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready --host localhost --username pinecap
      interval: 5s

  api:
    <<: *server
    environment:
      <<: *environment
      ROLE: api
    ports: ['127.0.0.1:3000:3000']

  worker:
    <<: *server
    environment:
      <<: *environment
      ROLE: worker

volumes:
  data:
  database:
