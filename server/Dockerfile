# This image has not been built yet. Build it with: docker build -t tammeni server
FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY cmd cmd
COPY internal internal
RUN CGO_ENABLED=0 go build -trimpath -o /out/tammeni ./cmd/tammeni

# The base image has CA certificates; the binary embeds the time zone data.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /out/tammeni /tammeni
ENV HTTP_ADDRESS=:8080 METRICS_ADDRESS=:9090
EXPOSE 8080 9090
ENTRYPOINT ["/tammeni"]
CMD ["serve"]
