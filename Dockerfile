FROM node:20-bookworm-slim AS build
WORKDIR /app
COPY . .
RUN npm install --global npm@11 \
  && npm ci --ignore-scripts \
  && npm run build \
  && npm ci --omit=dev --ignore-scripts --workspace=server

FROM node:20-bookworm-slim
WORKDIR /app
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/contracts contracts
COPY --from=build /app/server server
COPY --from=build /app/package.json .
RUN install -d -o node -g node /data
USER node
ENV HOST=0.0.0.0 DATA_DIRECTORY=/data
VOLUME /data
EXPOSE 3000
CMD ["node", "--conditions=compiled", "server/dist/main.js"]
