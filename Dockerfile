# The server: API, worker or both, as ROLE says. See docs/deployment.md.
FROM node:24-bookworm-slim AS base


FROM base AS yt-dlp
RUN apt-get update && apt-get install -y --no-install-recommends ca-certificates curl unzip
# Build with the newest release: an old yt-dlp stops working when Instagram changes.
ARG YT_DLP_VERSION=2026.12.12
WORKDIR /download
# These builds include Python and curl_cffi. The plain `yt-dlp` file has neither.
RUN set -eu; \
    case "$(uname -m)" in \
      x86_64) name=yt-dlp_linux ;; \
      aarch64) name=yt-dlp_linux_aarch64 ;; \
      *) echo "Unsupported architecture: $(uname -m)" >&2; exit 1 ;; \
    esac; \
    release="https://github.com/yt-dlp/yt-dlp/releases/download/$YT_DLP_VERSION"; \
    curl -fsSL -O "$release/$name.zip" -O "$release/SHA2-256SUMS"; \
    sha256sum --check --ignore-missing SHA2-256SUMS; \
    unzip -q "$name.zip" -d /opt/yt-dlp; \
    chmod 755 "/opt/yt-dlp/$name"; \
    ln -s "$name" /opt/yt-dlp/yt-dlp; \
    /opt/yt-dlp/yt-dlp --list-impersonate-targets | grep 'curl_cffi *$'


FROM base AS dependencies
WORKDIR /app
COPY package.json package-lock.json .npmrc ./
COPY core/package.json core/
COPY server/package.json server/
RUN npm ci --omit=dev --workspace server --ignore-scripts


FROM base
RUN apt-get update \
    && apt-get install -y --no-install-recommends ca-certificates ffmpeg tini \
    && rm -rf /var/lib/apt/lists/*
COPY --from=yt-dlp /opt/yt-dlp /opt/yt-dlp

WORKDIR /app
COPY --from=dependencies /app ./
COPY core/src core/src
COPY server/src server/src
COPY server/migrations server/migrations

ENV NODE_ENV=production HOST=0.0.0.0 PATH=/opt/yt-dlp:$PATH
USER node
EXPOSE 3000
# tini reaps the child processes that a cancelled download leaves behind.
ENTRYPOINT ["tini", "--"]
CMD ["node", "--import", "tsx", "server/src/main.ts"]
