FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp

FROM node:24-trixie-slim
# For `hand-me-down backup` and `restore`. It must be no older than the database server.
RUN apt-get update && apt-get install -y --no-install-recommends postgresql-client \
  && rm -rf /var/lib/apt/lists/*
COPY --from=build /tmp/hand-me-down-*.tgz /tmp/
RUN npm install --global /tmp/hand-me-down-*.tgz && npm cache clean --force \
  && install -d -o node /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health').then((r) => process.exit(r.ok ? 0 : 1))"]
ENTRYPOINT ["hand-me-down"]
