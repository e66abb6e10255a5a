# Source this file from Bash. It starts a scratch cluster of Debian's PostgreSQL on a free loopback
# port, exports DATABASE_URL, and sets the shell's EXIT trap to stop and delete the cluster.

postgres_bin_directory=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort --version-sort | tail -n 1)
# TMPDIR is not used, because the unprivileged user may have no access to it.
postgres_directory=$(mktemp --directory /tmp/zhuyin-postgres.XXXXXX)

# PostgreSQL refuses to run as root.
run_postgres_program() {
  local command=(env --chdir="$postgres_directory" "$postgres_bin_directory/$1" "${@:2}")
  if [ "$EUID" -eq 0 ]; then
    setpriv --reuid=postgres --regid=postgres --init-groups "${command[@]}"
  else
    "${command[@]}"
  fi
}

stop_postgres() {
  if [ -f "$postgres_directory/data/postmaster.pid" ]; then
    run_postgres_program pg_ctl stop --pgdata=data --mode=immediate --silent
  fi
  rm -rf "$postgres_directory"
}

find_free_port() {
  node --eval "
    const server = require('node:net').createServer().listen(0, '127.0.0.1', () => {
      process.stdout.write(String(server.address().port));
      server.close();
    });"
}

start_postgres() {
  local password port
  password=$(node --print "require('node:crypto').randomUUID()")
  echo "$password" >"$postgres_directory/password"
  if [ "$EUID" -eq 0 ]; then chown -R postgres: "$postgres_directory"; fi

  run_postgres_program initdb --pgdata=data --username=postgres --pwfile=password \
    --auth=scram-sha-256 --encoding=UTF8 --no-locale --no-sync >/dev/null
  port=$(find_free_port)
  if ! run_postgres_program pg_ctl start --pgdata=data --log=server.log --wait --silent \
    --options="-h 127.0.0.1 -p $port -k $postgres_directory"; then
    cat "$postgres_directory/server.log" >&2
    return 1
  fi
  export DATABASE_URL="postgres://postgres:$password@127.0.0.1:$port/postgres"
}

trap stop_postgres EXIT
start_postgres
