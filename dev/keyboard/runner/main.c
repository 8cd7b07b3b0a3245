/*
 * Usage: runner SCRIPT RESOURCE_DIRECTORY PAUSE_MS < events.jsonl
 *
 * Prints one line for loading the script and one for each event:
 * CPU microseconds, output bytes, anonymous resident kilobytes.
 */
#include <fcntl.h>
#include <stdio.h>
#include <stdlib.h>
#include <sys/mman.h>
#include <time.h>
#include <unistd.h>

#include "engine.h"

static int resource_directory;

void *map_resource(const char *name, size_t *length) {
  int descriptor = openat(resource_directory, name, O_RDONLY);
  if (descriptor < 0) return NULL;
  *length = lseek(descriptor, 0, SEEK_END);
  void *bytes = mmap(NULL, *length, PROT_READ, MAP_PRIVATE, descriptor, 0);
  close(descriptor);
  return bytes == MAP_FAILED ? NULL : bytes;
}

/* Counts every thread, so that concurrent garbage collection is included. */
static long get_cpu_microseconds(void) {
  struct timespec time;
  clock_gettime(CLOCK_PROCESS_CPUTIME_ID, &time);
  return time.tv_sec * 1000000 + time.tv_nsec / 1000;
}

/* Leaves out mapped files: the lexicons and the script engine's own code. */
static long get_anonymous_kilobytes(void) {
  long resident_pages, file_pages;
  FILE *file = fopen("/proc/self/statm", "r");
  if (!file || fscanf(file, "%*d %ld %ld", &resident_pages, &file_pages) != 2) {
    perror("/proc/self/statm");
    exit(1);
  }
  fclose(file);
  return (resident_pages - file_pages) * getpagesize() / 1024;
}

static void print_sample(long start_microseconds, size_t output_length) {
  long duration = get_cpu_microseconds() - start_microseconds;
  printf("%ld %zu %ld\n", duration, output_length, get_anonymous_kilobytes());
}

int main(int argument_count, char **arguments) {
  char *text = NULL;
  size_t capacity = 0;
  FILE *script = argument_count == 4 ? fopen(arguments[1], "r") : NULL;
  if (!script || getdelim(&text, &capacity, '\0', script) < 0) {
    fputs("usage: runner SCRIPT RESOURCE_DIRECTORY PAUSE_MS < events.jsonl\n", stderr);
    return 1;
  }
  resource_directory = open(arguments[2], O_RDONLY | O_DIRECTORY);
  int pause_ms = atoi(arguments[3]);

  long start_microseconds = get_cpu_microseconds();
  load_script(text);
  print_sample(start_microseconds, 0);

  while (getline(&text, &capacity, stdin) > 0) {
    start_microseconds = get_cpu_microseconds();
    print_sample(start_microseconds, handle_event(text));
    if (pause_ms > 0) usleep(pause_ms * 1000);
  }
  return 0;
}
