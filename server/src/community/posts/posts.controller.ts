import {
  idParamsSchema,
  newPostSchema,
  postPageSchema,
  postSchema,
  type IdParams,
  type NewPost,
  type Page,
  type Post as CommunityPost,
} from '@dinfa/core';
import { Body, Controller, Delete, Get, HttpCode, Param, Post, Put, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { OptionalSession, UserId } from '../../accounts/auth.decorators';
import { feedQuerySchema, type FeedQuery } from './feed-query';
import { PostsService } from './posts.service';

@Controller('posts')
export class PostsController {
  constructor(private readonly posts: PostsService) {}

  @Get()
  @OptionalSession()
  @ApiOkResponse({ standardSchema: postPageSchema })
  listPosts(
    @UserId() viewerId: string | null,
    @Query({ schema: feedQuerySchema }) query: FeedQuery,
  ): Promise<Page<CommunityPost>> {
    return this.posts.listPosts(viewerId, query);
  }

  @Get(':id')
  @OptionalSession()
  @ApiOkResponse({ standardSchema: postSchema })
  getPost(
    @UserId() viewerId: string | null,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<CommunityPost> {
    return this.posts.getPost(viewerId, id);
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: postSchema })
  createPost(
    @UserId() userId: string,
    @Body({ schema: newPostSchema }) post: NewPost,
  ): Promise<CommunityPost> {
    return this.posts.createPost(userId, post);
  }

  @Delete(':id')
  @HttpCode(204)
  deletePost(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.posts.deletePost(userId, id);
  }

  @Put(':id/like')
  @HttpCode(204)
  likePost(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.posts.likePost(userId, id);
  }

  @Delete(':id/like')
  @HttpCode(204)
  unlikePost(
    @UserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.posts.unlikePost(userId, id);
  }
}
