#include <stddef.h>

/* Implemented once per script engine. Both functions exit when the script throws. */
void load_script(const char *source);
/* Returns the length of the output JSON in UTF-8 bytes. */
size_t handle_event(const char *event_json);

/* Maps a resource read-only, as the phones do. Returns NULL when it does not exist. */
void *map_resource(const char *name, size_t *length);
