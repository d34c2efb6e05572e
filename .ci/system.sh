# Installs the system packages and runs a throwaway PostgreSQL cluster. Sourced by .ci/run.

run_as_root() {
  if ((EUID == 0)); then "$@"; else sudo "$@"; fi
}

# PostgreSQL refuses to run as root.
run_as_database_owner() {
  if ((EUID == 0)); then runuser -u postgres -- "$@"; else "$@"; fi
}

find_postgres_directory() {
  compgen -G '/usr/lib/postgresql/*/bin/initdb' | sort -V | tail -n 1 | xargs -r dirname
}

find_free_port() {
  node -e "const server = require('node:net').createServer().listen(0, '127.0.0.1', () => {
    process.stdout.write(String(server.address().port));
    server.close();
  })"
}

install_system_packages() {
  local packages=()
  [[ -n $(find_postgres_directory) ]] || packages+=(postgresql)
  command -v "${CHROMIUM_PATH:-chromium}" >/dev/null || packages+=(chromium)
  [[ -n $(fc-list :lang=zh 2>/dev/null) ]] || packages+=(fonts-noto-cjk)
  ((${#packages[@]} > 0)) || return 0

  run_as_root apt-get update
  run_as_root env DEBIAN_FRONTEND=noninteractive \
    apt-get install --yes --no-install-recommends "${packages[@]}"
}

# Runs in the cluster's directory, because its owner may be unable to read the repository.
run_postgres_program() {
  (cd "$cluster_directory" && run_as_database_owner "$(find_postgres_directory)/$1" "${@:2}")
}

start_database() {
  local port
  port=$(find_free_port)
  cluster_directory=$(run_as_database_owner mktemp -d /tmp/sayso-postgres.XXXXXX)
  run_postgres_program initdb --pgdata data --username postgres --auth trust \
    --encoding UTF8 --locale C.UTF-8 --no-sync >/dev/null
  run_postgres_program pg_ctl start --pgdata data --log postgres.log --wait \
    --options "-h 127.0.0.1 -p $port -k $cluster_directory -c fsync=off -c max_connections=300"
  export DATABASE_URL="postgres://postgres:postgres@127.0.0.1:$port/sayso_ci"
}

stop_database() {
  [[ -n ${cluster_directory:-} ]] || return 0
  run_postgres_program pg_ctl stop --pgdata data --mode immediate || true
  rm -rf "$cluster_directory"
}
