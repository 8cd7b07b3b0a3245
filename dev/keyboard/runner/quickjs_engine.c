#include <quickjs.h>
#include <stdlib.h>
#include <string.h>

#include "engine.h"

static JSContext *context;
static JSValue event_handler;

static JSValue check_result(JSValue result) {
  if (!JS_IsException(result)) return result;
  fprintf(stderr, "script error: %s\n", JS_ToCString(context, JS_GetException(context)));
  exit(1);
}

static JSValue read_resource(JSContext *context, JSValueConst receiver, int argument_count,
                             JSValueConst *arguments) {
  const char *name = JS_ToCString(context, arguments[0]);
  size_t length;
  void *bytes = map_resource(name, &length);
  JS_FreeCString(context, name);
  return bytes ? JS_NewArrayBuffer(context, bytes, length, NULL, NULL, 0) : JS_NULL;
}

void load_script(const char *source) {
  context = JS_NewContext(JS_NewRuntime());
  JSValue global = JS_GetGlobalObject(context);
  const char *name = "orbquillReadResource";
  JS_SetPropertyStr(context, global, name, JS_NewCFunction(context, read_resource, name, 1));
  check_result(JS_Eval(context, source, strlen(source), "keyboard.js", JS_EVAL_TYPE_GLOBAL));
  event_handler = JS_GetPropertyStr(context, global, "orbquillHandleEvent");
}

size_t handle_event(const char *event_json) {
  JSValue argument = JS_NewString(context, event_json);
  JSValue result = check_result(JS_Call(context, event_handler, JS_UNDEFINED, 1, &argument));
  size_t length;
  JS_FreeCString(context, JS_ToCStringLen(context, &length, result));
  JS_FreeValue(context, result);
  JS_FreeValue(context, argument);
  return length;
}
