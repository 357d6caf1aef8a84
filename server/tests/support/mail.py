import re


def extract_invite_token(message):
    return re.search(r"/invites/([\w-]+)", message.body)[1]
