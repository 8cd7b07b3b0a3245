cmake_minimum_required(VERSION 3.22)
project(orbquill_quickjs C)

set(QUICKJS_VERSION 2025-09-13)

# The commit that conda-forge packages under this version, which the JVM tests link.
include(FetchContent)
FetchContent_Declare(quickjs
  GIT_REPOSITORY https://github.com/bellard/quickjs.git
  GIT_TAG f1139494d18a2053630c5ed3384a42bb70db3c53)
FetchContent_MakeAvailable(quickjs)

# quickjs-libc.c is left out, so scripts have no access to files or processes.
add_library(orbquill_quickjs SHARED
  quickjs_jni.c
  ${quickjs_SOURCE_DIR}/cutils.c
  ${quickjs_SOURCE_DIR}/dtoa.c
  ${quickjs_SOURCE_DIR}/libregexp.c
  ${quickjs_SOURCE_DIR}/libunicode.c
  ${quickjs_SOURCE_DIR}/quickjs.c)
target_include_directories(orbquill_quickjs PRIVATE ${quickjs_SOURCE_DIR})
target_compile_definitions(orbquill_quickjs PRIVATE _GNU_SOURCE CONFIG_VERSION="${QUICKJS_VERSION}")
# Debug builds are optimized too, because every key press runs in this interpreter.
target_compile_options(orbquill_quickjs PRIVATE -O2 -fwrapv -fvisibility=hidden)
target_link_libraries(orbquill_quickjs PRIVATE m)
